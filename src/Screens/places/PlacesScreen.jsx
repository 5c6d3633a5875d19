import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import Banner from "../../Components/Banner";
import EmptyState from "../../Components/EmptyState";
import IconTile from "../../Components/IconTile";
import CardList from "../../Components/layout/CardList";
import ScreenLayout from "../../Components/layout/ScreenLayout";
import ListRow from "../../Components/ListRow";
import PostalAddress from "../../Components/privacy/PostalAddress";
import { useLocalQuery } from "../../Database/hooks";
import { listPlaces } from "../../Database/places";

const PlacesScreen = () => {
    const navigation = useNavigation();
    const placesQuery = useLocalQuery(["places"], listPlaces);
    const hasPlaces = placesQuery.data?.length > 0;
    const addAction = {
        label: "Add a place",
        icon: Plus,
        onPress: () => navigation.navigate("PlaceForm"),
    };

    const renderPlace = place => (
        <ListRow
            leading={<IconTile icon={House} />}
            title={place.label}
            subtitle={<PostalAddress address={place.addressText} />}
            onPress={() => navigation.navigate("PlaceForm", { place })}
        />
    );

    return (
        <ScreenLayout isTopLevel title="Places" query={placesQuery}>
            <CardList
                hasSeparateCards
                query={placesQuery}
                renderRow={renderPlace}
                floatingAction={hasPlaces && addAction}
                footer={
                    hasPlaces && (
                        <Banner
                            icon={Bell}
                            message="We alert you when a package is delivered to one of these ZIP codes."
                        />
                    )
                }
                emptyState={
                    <EmptyState
                        icon={MapPin}
                        title="No places yet"
                        message="Add where your boxes land, and we’ll alert you when one is delivered."
                        action={addAction}
                    />
                }
            />
        </ScreenLayout>
    );
};

export default PlacesScreen;

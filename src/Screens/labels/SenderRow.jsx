import House from "lucide-react-native/icons/house";

import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import PostalAddress from "../../Components/privacy/PostalAddress";
import OptionSheet from "../../Components/sheets/OptionSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { openRoute } from "../../Routes/navigation";

/** `place` is undefined only while the team has no `places`. */
const SenderRow = ({ place, places, onChange }) => {
    const sheet = useSheet();
    const icon = <IconTile icon={House} tone="neutral" />;

    if (!place) {
        return (
            <ListRow
                leading={icon}
                title="Add a place to ship from"
                titleColor="link"
                subtitle="It’s the return address"
                onPress={() => openRoute("PlaceForm")}
            />
        );
    }
    return (
        <>
            <ListRow
                leading={icon}
                title={`From ${place.label}`}
                subtitle={<PostalAddress address={place.addressText} />}
                onPress={sheet.open}
            />
            <OptionSheet
                {...sheet.props}
                title="Ship from"
                options={places.map(({ id, label, addressText }) => ({
                    value: id,
                    label,
                    detail: <PostalAddress address={addressText} />,
                }))}
                value={place.id}
                onChange={onChange}
            />
        </>
    );
};

export default SenderRow;

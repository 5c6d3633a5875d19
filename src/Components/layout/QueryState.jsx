import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Trash from "lucide-react-native/icons/trash-2";
import EmptyState from "../EmptyState";
import Skeleton from "../Skeleton";
import ScreenBody from "./ScreenBody";

/** What a screen shows while `query` has no data: loading, failed, or null for a deleted row. */
const QueryState = ({ query }) => {
    const navigation = useNavigation();
    return (
        <ScreenBody>
            {query.isPending && <Skeleton />}
            {query.isError && (
                <EmptyState
                    icon={CircleAlert}
                    title="We couldn’t load this"
                    message="Nothing was lost. Try again."
                    action={{
                        label: "Try again",
                        variant: "tonal",
                        onPress: query.refetch,
                    }}
                />
            )}
            {query.isSuccess && (
                <EmptyState
                    icon={Trash}
                    title="This was deleted"
                    message="It’s no longer in your team’s records."
                    action={{
                        label: "Go back",
                        variant: "tonal",
                        onPress: navigation.goBack,
                    }}
                />
            )}
        </ScreenBody>
    );
};

export default QueryState;

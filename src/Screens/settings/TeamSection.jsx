import { useNavigation } from "@react-navigation/native";
import Coins from "lucide-react-native/icons/coins";
import Globe from "lucide-react-native/icons/globe";
import Users from "lucide-react-native/icons/users";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import { useRole, useTeam } from "../../Config/team";
import { formatTimeZone } from "../../Domain/timeZones";
import SettingsRow from "./SettingsRow";

const TeamSection = () => {
    const navigation = useNavigation();
    const { name, timeZone, currency } = useTeam();
    const isOwner = useRole() === "owner";
    const getPressHandler = routeName =>
        isOwner ? () => navigation.navigate(routeName) : undefined;
    return (
        <Section
            isMinor
            title="This team"
            detail={!isOwner && "Set by the owner"}
        >
            <RowGroup>
                <SettingsRow
                    icon={Users}
                    title="Name"
                    value={name}
                    onPress={getPressHandler("TeamName")}
                />
                <SettingsRow
                    icon={Globe}
                    tone="pending"
                    title="Time zone"
                    value={formatTimeZone(timeZone)}
                    onPress={getPressHandler("TimeZone")}
                />
                <SettingsRow
                    icon={Coins}
                    tone="success"
                    title="Currency"
                    value={currency}
                    onPress={getPressHandler("Currency")}
                />
            </RowGroup>
        </Section>
    );
};

export default TeamSection;

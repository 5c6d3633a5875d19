import { useNavigation } from "@react-navigation/native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Crown from "lucide-react-native/icons/crown";
import User from "lucide-react-native/icons/user";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import Sheet from "../../Components/sheets/Sheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { useTeam, useUser } from "../../Config/team";
import { formatPlan } from "../../Domain/plans";
import { formatCount } from "../../Domain/text";
import TeamList from "../team/TeamList";
import SettingsRow from "./SettingsRow";
import { useAccountActions } from "./useAccountActions";

const AccountSection = () => {
    const navigation = useNavigation();
    const { displayName, memberships, invitations } = useUser();
    const team = useTeam();
    const teamsSheet = useSheet();
    const { actions, sheets } = useAccountActions();
    return (
        <Section isMinor title="Account">
            <RowGroup>
                <SettingsRow
                    icon={User}
                    title="Your name"
                    value={displayName}
                    onPress={() => navigation.navigate("DisplayName")}
                />
                <SettingsRow
                    icon={ArrowLeftRight}
                    tone="pending"
                    title="Your teams"
                    value={
                        invitations.length > 0
                            ? formatCount(invitations.length, "invite")
                            : formatCount(memberships.length, "team")
                    }
                    onPress={teamsSheet.open}
                />
                <SettingsRow
                    icon={Crown}
                    tone="warning"
                    title="Plan"
                    value={formatPlan(team)}
                    onPress={() => navigation.navigate("Plan")}
                />
                {actions.map(action => (
                    <SettingsRow key={action.title} {...action} />
                ))}
            </RowGroup>
            <Sheet {...teamsSheet.props} title="Your teams">
                <TeamList />
            </Sheet>
            {sheets}
        </Section>
    );
};

export default AccountSection;

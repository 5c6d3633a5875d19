import ChevronDown from "lucide-react-native/icons/chevron-down";
import Mail from "lucide-react-native/icons/mail";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import ListRow from "../../Components/ListRow";
import Monogram from "../../Components/Monogram";
import EmailAddress from "../../Components/privacy/EmailAddress";
import { useSheet } from "../../Components/sheets/useSheet";
import StatusPill from "../../Components/StatusPill";
import Tile from "../../Components/Tile";
import { useCalendar } from "../../Config/team";
import { useTheme } from "../../Config/theme";
import { spacing } from "../../Config/tokens";
import { formatElapsedTime } from "../../Domain/dateLabels";
import { getInitials } from "../../Domain/text";
import MemberSheet from "./MemberSheet";
import { ASSIGNABLE_ROLES, ROLE_NAMES } from "./roleDetails";

const OwnerRow = ({ member }) => (
    <ListRow
        leading={<Monogram isRound name={member.displayName} color="amber" />}
        title={`${member.displayName} (you)`}
        subtitle={<EmailAddress address={member.invitedEmail} />}
        trailing={
            <AppText variant="label" color="textSecondary">
                {ROLE_NAMES.owner}
            </AppText>
        }
    />
);

const TeammateAvatar = ({ member }) => {
    const { colors } = useTheme();
    const { tone } = ASSIGNABLE_ROLES[member.role];
    return (
        <Tile isRound size={40} backgroundColor={colors[`${tone}Tint`]}>
            {member.status === "invited" ? (
                <Icon icon={Mail} color={tone} />
            ) : (
                <AppText
                    weight="semiBold"
                    color={tone}
                    allowFontScaling={false}
                >
                    {getInitials(member.displayName)}
                </AppText>
            )}
        </Tile>
    );
};

const TeammateRow = ({ member }) => {
    const calendar = useCalendar();
    const sheet = useSheet();
    const isInvited = member.status === "invited";
    const email = <EmailAddress address={member.invitedEmail} />;
    const name = isInvited ? email : member.displayName;
    return (
        <>
            <ListRow
                leading={<TeammateAvatar member={member} />}
                title={name}
                subtitle={
                    isInvited
                        ? `Invited ${formatElapsedTime(member.createdAt, calendar)}`
                        : email
                }
                trailing={
                    <>
                        <View style={styles.role}>
                            <AppText variant="label" color="link">
                                {ROLE_NAMES[member.role]}
                            </AppText>
                            <Icon icon={ChevronDown} color="link" size={16} />
                        </View>
                        {member.isOverSeatLimit && (
                            <StatusPill tone="warning" label="No seat" />
                        )}
                    </>
                }
                onPress={sheet.open}
            />
            <MemberSheet {...sheet.props} title={name} member={member} />
        </>
    );
};

const MemberRow = ({ member }) =>
    member.role === "owner" ? (
        <OwnerRow member={member} />
    ) : (
        <TeammateRow member={member} />
    );

export default MemberRow;

const styles = StyleSheet.create({
    role: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
});

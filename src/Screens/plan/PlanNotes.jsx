import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import LegalLinks from "../../Components/LegalLinks";
import { useCalendar, useTeam } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { formatInstantDay } from "../../Domain/dateLabels";
import { getCurrentPlan, PLANS } from "../../Domain/plans";

function describeCurrentPlan(team, calendar) {
    const plan = getCurrentPlan(team);
    const description = `You’re on ${PLANS[plan].name}`;
    if (!team.planExpiresAt) {
        return `${description}.`;
    }
    const day = formatInstantDay(team.planExpiresAt, calendar);
    return plan === "free"
        ? `${description}. Your paid plan ended ${day}.`
        : `${description}, paid through ${day}.`;
}

const PlanNotes = () => {
    const team = useTeam();
    const calendar = useCalendar();
    return (
        <View style={styles.notes}>
            <View style={styles.benefit}>
                <Icon icon={Check} color="success" size={16} />
                <AppText
                    variant="caption"
                    color="textSecondary"
                    style={styles.benefitText}
                >
                    Every paid plan includes labels and export
                </AppText>
            </View>
            <AppText variant="caption" color="textSecondary" align="center">
                {describeCurrentPlan(team, calendar)}
            </AppText>
            <LegalLinks />
        </View>
    );
};

export default PlanNotes;

const styles = StyleSheet.create({
    notes: { gap: spacing.xs, marginTop: spacing.xs },
    benefit: { flexDirection: "row", justifyContent: "center", gap: 6 },
    benefitText: { flexShrink: 1 },
});

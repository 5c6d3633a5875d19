import { useNavigation } from "@react-navigation/native";
import UserPlus from "lucide-react-native/icons/user-plus";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import { useTeam } from "../../Config/team";
import { findPlanWithSeats, getCurrentPlan, PLANS } from "../../Domain/plans";
import { formatCount } from "../../Domain/text";

const CaptionedButton = ({ caption, ...buttonProps }) => (
    <>
        <AppText variant="caption" color="textSecondary" align="center">
            {caption}
        </AppText>
        <Button icon={UserPlus} {...buttonProps} />
    </>
);

const InviteFooter = ({ memberCount }) => {
    const navigation = useNavigation();
    const { name, seatCount } = PLANS[getCurrentPlan(useTeam())];

    if (memberCount < seatCount) {
        return (
            <CaptionedButton
                caption={`${formatCount(seatCount - memberCount, "seat")} left on ${name}.`}
                label="Invite a teammate"
                onPress={() => navigation.navigate("Invite")}
            />
        );
    }

    const fullCaption =
        seatCount === 1
            ? `${name} has 1 seat.`
            : `All ${seatCount} seats are taken.`;
    const plan = findPlanWithSeats(memberCount + 1);
    if (!plan) {
        return (
            <CaptionedButton
                caption={`${fullCaption} Remove someone to free one.`}
                label="Invite a teammate"
                isDisabled
            />
        );
    }

    const reason = `The ${name} plan includes ${formatCount(seatCount, "seat")}. Upgrade to invite more.`;
    return (
        <CaptionedButton
            caption={`${fullCaption} ${PLANS[plan].name} has ${PLANS[plan].seatCount}.`}
            label="Upgrade to invite more"
            onPress={() => navigation.navigate("Plan", { reason, plan })}
        />
    );
};

export default InviteFooter;

import { View } from "react-native";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import StatusPill from "../../Components/StatusPill";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";

/**
 * The frame of a scan's result. `status` holds StatusPill props, and `action` Button props.
 * `onScanNext` is set only while the camera is on.
 */
const MatchCard = ({ title, status, action, onScanNext, children }) => {
    const styles = useStyles();
    return (
        <View aria-live="polite" style={styles.card}>
            <View style={styles.heading}>
                <AppText role="heading" variant="title" style={styles.title}>
                    {title}
                </AppText>
                {status && <StatusPill {...status} />}
            </View>
            <View style={styles.details}>{children}</View>
            {(onScanNext || action) && (
                <ButtonRow>
                    {onScanNext && (
                        <Button
                            variant={action ? "tonal" : "primary"}
                            label="Scan next"
                            onPress={onScanNext}
                        />
                    )}
                    {action && <Button {...action} />}
                </ButtonRow>
            )}
        </View>
    );
};

export default MatchCard;

const useStyles = createThemedStyles(({ colors }) => ({
    card: { gap: spacing.row },
    heading: {
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: spacing.xxs,
    },
    title: { flex: 1 },
    details: { borderRadius: radii.card, backgroundColor: colors.background },
}));

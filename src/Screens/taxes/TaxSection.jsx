import { View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import Divider from "../../Components/Divider";
import Amount from "../../Components/privacy/Amount";
import Section from "../../Components/Section";
import { createThemedStyles } from "../../Config/theme";
import { spacing } from "../../Config/tokens";

const TaxLine = ({ line: { lineNumber, label, amount }, isTotal }) => {
    const styles = useStyles();
    const badge = (
        <View style={[styles.badge, isTotal && styles.totalBadge]}>
            <AppText
                variant="micro"
                weight="semiBold"
                color={isTotal ? "info" : "neutral"}
            >
                {lineNumber ?? "–"}
            </AppText>
        </View>
    );
    return (
        <DetailRow leading={badge} label={label} isTotal={isTotal}>
            <Amount cents={amount} />
        </DetailRow>
    );
};

const TaxSection = ({ section: { title, lines, total } }) => {
    const styles = useStyles();
    return (
        <Section title={title}>
            <Card isPadded style={styles.card}>
                {lines.map(line => (
                    <TaxLine key={line.label} line={line} />
                ))}
                {total && lines.length > 0 && (
                    <Divider style={styles.divider} />
                )}
                {total && <TaxLine isTotal line={total} />}
            </Card>
        </Section>
    );
};

export default TaxSection;

const useStyles = createThemedStyles(({ colors }) => ({
    card: { gap: spacing.xs },
    divider: { marginVertical: spacing.xs },
    badge: {
        alignItems: "center",
        minWidth: 26,
        padding: spacing.xs,
        borderRadius: 7,
        backgroundColor: colors.neutralTint,
    },
    totalBadge: { backgroundColor: colors.infoTint },
}));

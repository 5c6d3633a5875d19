import Calendar from "lucide-react-native/icons/calendar";
import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet } from "react-native";
import Card from "../../Components/Card";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import Section from "../../Components/Section";
import { spacing } from "../../Config/tokens";

const NOTES = [
    {
        icon: Eye,
        title: "Read-only access",
        subtitle: "We never send, delete or change mail.",
    },
    {
        icon: Calendar,
        title: "Starts with the last 90 days",
        subtitle: "New orders then appear on their own.",
    },
    {
        icon: Lock,
        title: "Stored encrypted",
        subtitle: "Pause or remove an inbox any time.",
    },
];

const PrivacyNotes = () => (
    <Section isMinor title="Your mail stays yours">
        <Card style={styles.card}>
            {NOTES.map(({ icon, title, subtitle }) => (
                <ListRow
                    key={title}
                    isDense
                    isMultiline
                    leading={<IconTile icon={icon} tone="success" />}
                    title={title}
                    subtitle={subtitle}
                />
            ))}
        </Card>
    </Section>
);

export default PrivacyNotes;

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.sm },
});

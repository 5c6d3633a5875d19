import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/tokens";
import SectionHeader from "./SectionHeader";

/** A SectionHeader with its content, inside ScreenBody. The header replaces the gap above it. */
const Section = ({ children, ...headerProps }) => (
    <View style={styles.section}>
        <SectionHeader {...headerProps} />
        <View style={styles.content}>{children}</View>
    </View>
);

export default Section;

const styles = StyleSheet.create({
    section: { marginTop: -spacing.sm },
    content: { gap: spacing.md },
});

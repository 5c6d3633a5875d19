import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../Config/theme";
import { spacing } from "../Config/tokens";
import AppText from "./AppText";
import Crate from "./artwork/Crate";
import Button from "./Button";
import Icon from "./Icon";
import Tile from "./Tile";

/** `icon` is the badge on the crate. `action` holds Button props. */
const EmptyState = ({ icon, title, message, action, children }) => {
    const { colors } = useTheme();
    return (
        <View style={styles.container}>
            <View aria-hidden>
                <Svg width={200} height={132}>
                    <Circle cx={100} cy={66} r={64} fill={colors.infoTint} />
                    <Circle cx={22} cy={44} r={4} fill={colors.accent} />
                    <Circle cx={180} cy={98} r={5} fill={colors.chartBar} />
                    <Circle cx={32} cy={108} r={3} fill={colors.chartBar} />
                    <Crate x={100} y={66} palette="blue" />
                </Svg>
                <View style={styles.badge}>
                    <Tile isRound size={38} backgroundColor={colors.accent}>
                        <Icon icon={icon} color="onAccent" size={20} />
                    </Tile>
                </View>
            </View>
            <AppText
                role="heading"
                variant="title"
                align="center"
                style={styles.title}
            >
                {title}
            </AppText>
            <AppText
                color="textSecondary"
                align="center"
                style={styles.message}
            >
                {message}
            </AppText>
            {action && <Button style={styles.action} {...action} />}
            {children}
        </View>
    );
};

export default EmptyState;

const styles = StyleSheet.create({
    container: { alignItems: "center", gap: spacing.xs, padding: spacing.xl },
    badge: { position: "absolute", top: 8, right: 38 },
    title: { marginTop: spacing.md },
    message: { maxWidth: 280 },
    action: { alignSelf: "stretch", marginTop: spacing.lg },
});

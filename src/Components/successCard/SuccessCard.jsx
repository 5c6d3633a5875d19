import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { radii, spacing } from "../../Config/tokens";
import AppText from "../AppText";
import Crate from "../artwork/Crate";
import Logo from "../artwork/Logo";
import { fitFontSize } from "../fitFontSize";
import Tile from "../Tile";

export const CARD_SIZE = { width: 358, height: 477 };

const CONTENT_WIDTH = CARD_SIZE.width - 2 * spacing.xxl;

function fitToCard(text, maxFontSize) {
    return fitFontSize({
        characterCount: text.length,
        width: CONTENT_WIDTH,
        maxFontSize,
    });
}

// The card is an image of a fixed size, so its text ignores the theme and the font scale.
const CardText = ({ color, style, ...textProps }) => (
    <AppText
        allowFontScaling={false}
        style={[{ color }, style]}
        {...textProps}
    />
);

const SuccessCard = ({
    ref,
    palette,
    badge,
    title,
    headline,
    caption,
    stats,
}) => {
    const statFontSize = fitToCard(stats.map(stat => stat.value).join(" "), 20);
    return (
        // Android removes a collapsable view from the hierarchy, and then cannot capture it.
        <View
            ref={ref}
            collapsable={false}
            style={[styles.card, { backgroundColor: palette.background }]}
        >
            <Svg aria-hidden {...CARD_SIZE} style={styles.artwork}>
                <Circle cx={284} cy={96} r={116} fill={palette.circle} />
                <Crate x={260} y={74} palette="amber" />
                <Crate x={222} y={134} palette="blue" />
                <Crate x={298} y={134} palette="white" />
            </Svg>
            <View style={styles.wordmark}>
                <Tile size={38} backgroundColor={palette.logoTile}>
                    <Logo size={28} />
                </Tile>
                <CardText variant="title" color={palette.text}>
                    Flipcrate
                </CardText>
            </View>
            <View style={[styles.badge, { backgroundColor: palette.badge }]}>
                <Check
                    aria-hidden
                    size={12}
                    strokeWidth={3}
                    color={palette.badgeText}
                />
                <CardText
                    variant="micro"
                    weight="semiBold"
                    color={palette.badgeText}
                    numberOfLines={1}
                    style={styles.badgeText}
                >
                    {badge}
                </CardText>
            </View>
            <CardText variant="heading" color={palette.text} numberOfLines={2}>
                {title}
            </CardText>
            <CardText
                weight="bold"
                color={palette.headline}
                style={[styles.headline, { fontSize: fitToCard(headline, 56) }]}
            >
                {headline}
            </CardText>
            <CardText
                variant="label"
                weight="regular"
                color={palette.secondaryText}
            >
                {caption}
            </CardText>
            <View style={[styles.divider, { backgroundColor: palette.text }]} />
            <View style={styles.stats}>
                {stats.map(({ label, value }) => (
                    <View key={label} accessible>
                        <CardText
                            variant="caption"
                            color={palette.secondaryText}
                        >
                            {label}
                        </CardText>
                        <CardText
                            variant="title"
                            color={palette.text}
                            style={{ fontSize: statFontSize }}
                        >
                            {value}
                        </CardText>
                    </View>
                ))}
            </View>
        </View>
    );
};

export default SuccessCard;

const styles = StyleSheet.create({
    card: { ...CARD_SIZE, padding: spacing.xxl },
    artwork: { position: "absolute", top: 0, left: 0 },
    wordmark: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        marginTop: -spacing.xs,
        marginBottom: "auto",
    },
    badge: {
        flexDirection: "row",
        alignItems: "center",
        alignSelf: "flex-start",
        gap: spacing.xs,
        maxWidth: "100%",
        height: 22,
        marginBottom: spacing.md,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
    },
    badgeText: { flexShrink: 1 },
    headline: { lineHeight: 68, letterSpacing: -1.5 },
    divider: {
        height: 1,
        marginTop: spacing.xl,
        marginBottom: spacing.lg,
        opacity: 0.28,
    },
    stats: { flexDirection: "row", justifyContent: "space-between" },
});

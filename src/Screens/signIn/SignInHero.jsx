import Tag from "lucide-react-native/icons/tag";
import Truck from "lucide-react-native/icons/truck";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import AppText from "../../Components/AppText";
import Wordmark from "../../Components/artwork/Wordmark";
import Card from "../../Components/Card";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import Monogram from "../../Components/Monogram";
import StatusPill from "../../Components/StatusPill";
import StepProgress from "../../Components/StepProgress";
import { useTheme } from "../../Config/theme";
import { shadows, spacing } from "../../Config/tokens";

// On a shorter screen the illustration would push the form out of view.
const MIN_ILLUSTRATION_SCREEN_HEIGHT = 760;

const Illustration = () => (
    <View aria-hidden style={styles.cards}>
        <Card style={styles.card}>
            <ListRow
                leading={<Monogram name="Nike" size={36} />}
                title="Order found"
                subtitle="Air Jordan 4 Black Cat"
                trailing={<StatusPill tone="pending" label="Confirmed" />}
            />
        </Card>
        <Card style={[styles.card, styles.secondCard]}>
            <ListRow
                leading={<IconTile icon={Truck} tone="warning" size={36} />}
                title="Arriving today"
                subtitle="UPS · Home"
                trailing={<StepProgress stepCount={3} />}
            />
        </Card>
        <Card style={[styles.card, styles.thirdCard]}>
            <ListRow
                leading={<IconTile icon={Tag} tone="success" size={36} />}
                title="Sold on StockX"
                subtitle="Profit after fees"
                trailing={<StatusPill tone="accent" label="+$104.30" />}
            />
        </Card>
    </View>
);

const SignInHero = () => {
    const { colors } = useTheme();
    const { height } = useWindowDimensions();
    return (
        <View style={styles.hero}>
            <Wordmark />
            <View>
                <AppText
                    variant="display"
                    color="onPrimary"
                    maxFontSizeMultiplier={1}
                >
                    {"From inbox\nto profit."}
                </AppText>
                <Svg aria-hidden width={150} height={14}>
                    <Path
                        d="M56 11Q100 1 146 5"
                        fill="none"
                        stroke={colors.accent}
                        strokeWidth={5}
                        strokeLinecap="round"
                    />
                </Svg>
            </View>
            {height >= MIN_ILLUSTRATION_SCREEN_HEIGHT && <Illustration />}
        </View>
    );
};

export default SignInHero;

const styles = StyleSheet.create({
    hero: { flexGrow: 1, justifyContent: "space-evenly", gap: spacing.lg },
    cards: { gap: spacing.sm },
    card: { width: "91%", boxShadow: shadows.raised },
    secondCard: { alignSelf: "center" },
    thirdCard: { alignSelf: "flex-end" },
});

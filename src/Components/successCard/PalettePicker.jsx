import { View } from "react-native";
import { createThemedStyles } from "../../Config/theme";
import { radii } from "../../Config/tokens";
import Touchable from "../Touchable";
import { PALETTES } from "./palettes";

const PalettePicker = ({ value, onChange }) => {
    const styles = useStyles();
    return (
        <View role="radiogroup" style={styles.row}>
            {PALETTES.map(palette => (
                <Touchable
                    key={palette.name}
                    role="radio"
                    aria-label={palette.name}
                    aria-checked={palette === value}
                    onPress={() => onChange(palette)}
                    style={styles.target}
                >
                    <View
                        style={[
                            styles.ring,
                            palette === value && styles.selectedRing,
                        ]}
                    >
                        <View
                            style={[
                                styles.swatch,
                                { backgroundColor: palette.background },
                            ]}
                        />
                    </View>
                </Touchable>
            ))}
        </View>
    );
};

export default PalettePicker;

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: "row" },
    target: { alignItems: "center", justifyContent: "center" },
    ring: {
        padding: 2,
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: radii.pill,
    },
    selectedRing: { borderColor: colors.link },
    swatch: {
        width: 30,
        height: 30,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.pill,
    },
}));

import { useController } from "react-hook-form";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import LabeledField from "../../Components/forms/LabeledField";
import IconTile from "../../Components/IconTile";
import Touchable from "../../Components/Touchable";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import { CATEGORIES, getCategory } from "./categories";

const CategoryField = () => {
    const styles = useStyles();
    const { field } = useController({ name: "category" });
    const selectedName = getCategory(field.value).name;

    return (
        <LabeledField
            label="Category"
            hint="Leave out stock, platform fees and a sale’s shipping. Profit already counts them."
        >
            <View role="radiogroup" style={styles.grid}>
                {CATEGORIES.map(({ name, icon, tone }) => (
                    <Touchable
                        key={name}
                        role="radio"
                        aria-checked={name === selectedName}
                        onPress={() => field.onChange(name)}
                        style={[
                            styles.option,
                            name === selectedName && styles.selectedOption,
                        ]}
                    >
                        <IconTile icon={icon} tone={tone} size={32} />
                        <AppText variant="label" style={styles.label}>
                            {name}
                        </AppText>
                    </Touchable>
                ))}
            </View>
        </LabeledField>
    );
};

export default CategoryField;

const useStyles = createThemedStyles(({ colors }) => ({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    option: {
        flexGrow: 1,
        flexBasis: "40%",
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        minHeight: 48,
        paddingLeft: 7,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    selectedOption: {
        paddingLeft: 6,
        borderWidth: 2,
        borderColor: colors.primary,
    },
    label: { flex: 1 },
}));

import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { createThemedStyles } from "../Config/theme";
import { radii } from "../Config/tokens";
import Icon from "./Icon";

/** The circle of a radio or checkbox row. The row carries the role and state. */
const SelectionMark = ({ isSelected }) => {
    const styles = useStyles();
    return (
        <View style={[styles.circle, isSelected && styles.selectedCircle]}>
            {isSelected && <Icon icon={Check} color="onPrimary" size={14} />}
        </View>
    );
};

export default SelectionMark;

const useStyles = createThemedStyles(({ colors }) => ({
    circle: {
        alignItems: "center",
        justifyContent: "center",
        width: 22,
        height: 22,
        borderWidth: 2,
        borderColor: colors.controlInactive,
        borderRadius: radii.pill,
    },
    selectedCircle: {
        borderColor: colors.primary,
        backgroundColor: colors.primary,
    },
}));

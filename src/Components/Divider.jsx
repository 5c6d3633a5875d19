import { View } from "react-native";
import { createThemedStyles } from "../Config/theme";

/** `isInset` starts the line at a ListRow's title. */
const Divider = ({ isInset = false, style }) => {
    const styles = useStyles();
    return <View style={[styles.line, isInset && styles.inset, style]} />;
};

export default Divider;

const useStyles = createThemedStyles(({ colors }) => ({
    line: { height: 1, backgroundColor: colors.divider },
    inset: { marginLeft: 66 },
}));

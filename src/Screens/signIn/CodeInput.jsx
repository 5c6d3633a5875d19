import { OtpInput } from "react-native-otp-entry";
import { createThemedStyles, useTheme } from "../../Config/theme";
import { radii, spacing, typography } from "../../Config/tokens";

export const CODE_LENGTH = 6;

const CodeInput = ({ ref, onTextChange, onFilled }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <OtpInput
            ref={ref}
            numberOfDigits={CODE_LENGTH}
            focusColor={colors.primary}
            onTextChange={onTextChange}
            onFilled={onFilled}
            textInputProps={{ "aria-label": "6-digit code" }}
            textProps={{ allowFontScaling: false }}
            theme={{
                containerStyle: styles.cells,
                pinCodeContainerStyle: styles.cell,
                filledPinCodeContainerStyle: styles.filledCell,
                focusedPinCodeContainerStyle: styles.focusedCell,
                pinCodeTextStyle: styles.digit,
            }}
        />
    );
};

export default CodeInput;

const useStyles = createThemedStyles(({ colors }) => ({
    cells: { gap: spacing.sm, marginTop: spacing.md },
    cell: {
        flex: 1,
        width: "auto",
        height: 60,
        borderColor: colors.border,
        borderRadius: radii.field,
    },
    filledCell: { backgroundColor: colors.background },
    focusedCell: { borderWidth: 2 },
    digit: { ...typography.headline, color: colors.text },
}));

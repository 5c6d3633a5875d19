import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { TextInput } from "react-native";
import { createThemedStyles, useTheme } from "../../Config/theme";
import { typography } from "../../Config/tokens";
import Icon from "../Icon";
import { useIsMasked } from "../privacy/useMasking";
import FieldBox from "./FieldBox";
import LabeledField from "./LabeledField";

/**
 * The text value `name` of the enclosing form. The return key moves to the field `nextName`.
 * With the privacy eye on, `mask` replaces the value until the field has focus.
 * Without `showsError`, the caller shows the field's error message.
 */
const TextField = ({
    name,
    label,
    hint,
    icon,
    mask,
    nextName,
    showsError = true,
    leading,
    trailing,
    style,
    ...inputProps
}) => {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const { setFocus } = useFormContext();
    const { field, fieldState } = useController({ name });
    const [isFocused, setIsFocused] = useState(false);
    const isConcealed =
        useIsMasked() && Boolean(mask && field.value) && !isFocused;

    const handleBlur = () => {
        setIsFocused(false);
        field.onBlur();
    };

    return (
        <LabeledField
            label={label}
            hint={hint}
            errorMessage={showsError && fieldState.error?.message}
        >
            <FieldBox isFocused={isFocused} isInvalid={fieldState.invalid}>
                {icon ? <Icon icon={icon} /> : leading}
                <TextInput
                    ref={field.ref}
                    aria-label={label}
                    value={isConcealed ? mask : field.value}
                    onChangeText={field.onChange}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    enterKeyHint={nextName ? "next" : "done"}
                    submitBehavior={nextName ? "submit" : "blurAndSubmit"}
                    onSubmitEditing={() => nextName && setFocus(nextName)}
                    keyboardAppearance={isDark ? "dark" : "light"}
                    placeholderTextColor={colors.controlInactive}
                    maxFontSizeMultiplier={1.6}
                    style={[styles.input, style]}
                    {...inputProps}
                />
                {trailing}
            </FieldBox>
        </LabeledField>
    );
};

export default TextField;

const useStyles = createThemedStyles(({ colors }) => ({
    // A lineHeight on iOS, or font padding on Android, pushes an input's text off center.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        padding: 0,
        fontFamily: typography.input.fontFamily,
        fontSize: typography.input.fontSize,
        includeFontPadding: false,
        color: colors.text,
    },
}));

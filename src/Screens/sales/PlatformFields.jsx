import { useFormContext, useWatch } from "react-hook-form";
import AmountField from "../../Components/forms/AmountField";
import ChipField from "../../Components/forms/ChipField";
import FieldRow from "../../Components/forms/FieldRow";
import TextField from "../../Components/forms/TextField";
import { useSuggestedAmount } from "../../Components/forms/useSuggestedAmount";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import { estimateFees, findFeeRule, formatFeeRule } from "../../Domain/fees";
import { LOCAL_PLATFORM, OTHER_PLATFORM } from "../../Domain/sales";
import { parseAmountOrZero } from "../../Domain/stockSchemas";

/** The platform, its fees and the shipping cost. Fees follow the platform's rule until they are typed. */
const PlatformFields = ({ feeRules }) => {
    const formatAmount = useFormatAmount();
    const form = useFormContext();
    const [platform, fees] = useWatch({ name: ["platform", "fees"] });
    const { defaultValues } = form.formState;
    const feeRule = findFeeRule(feeRules, platform);

    const isFeeTyped = useSuggestedAmount(form, {
        name: "fees",
        isInitiallyTyped: defaultValues.fees !== "",
        suggestAmount(values) {
            const rule = findFeeRule(feeRules, values.platform);
            const price = parseAmountOrZero(values.price);
            return rule && price > 0 ? estimateFees(rule, price) : null;
        },
    });
    const isEstimate = Boolean(feeRule) && !isFeeTyped && fees !== "";

    // The initial choice comes first, where it is visible without scrolling.
    const platforms = new Set([
        defaultValues.platform,
        ...feeRules.map(rule => rule.platform),
        LOCAL_PLATFORM,
        OTHER_PLATFORM,
    ]);

    return (
        <>
            <ChipField
                name="platform"
                label="Platform"
                options={[...platforms].map(value => ({ value, label: value }))}
            />
            {platform === OTHER_PLATFORM && (
                <TextField
                    name="platformName"
                    label="Platform name"
                    placeholder="Poshmark, Facebook…"
                    autoCapitalize="words"
                    nextName="fees"
                />
            )}
            <FieldRow>
                <AmountField
                    name="fees"
                    label="Fees"
                    placeholder="0.00"
                    hint={
                        isEstimate &&
                        `Estimate: ${formatFeeRule(feeRule, formatAmount)}`
                    }
                    selectTextOnFocus={isEstimate}
                    nextName="shippingCost"
                />
                <AmountField
                    name="shippingCost"
                    label="Shipping cost"
                    placeholder="0.00"
                />
            </FieldRow>
        </>
    );
};

export default PlatformFields;

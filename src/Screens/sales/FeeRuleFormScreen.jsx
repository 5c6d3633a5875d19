import Percent from "lucide-react-native/icons/percent";
import { z } from "zod";
import Banner from "../../Components/Banner";
import AmountField from "../../Components/forms/AmountField";
import FieldRow from "../../Components/forms/FieldRow";
import FormScreen from "../../Components/forms/FormScreen";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import Icon from "../../Components/Icon";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import { saveFeeRule } from "../../Database/feeRules";
import { useLocalWrite } from "../../Database/hooks";
import {
    BASIS_POINTS_PER_UNIT,
    DEFAULT_FEE_RULES,
    findFeeRule,
    formatFeeRule,
    formatPercentage,
} from "../../Domain/fees";
import { parseTypedAmount } from "../../Domain/money";
import { formatAmountInput } from "../../Domain/schemas";
import { zeroDefaultAmountSchema } from "../../Domain/stockSchemas";

const PERCENTAGE_MESSAGE = "Enter 0 to 99.99, like 13.6.";

const feeRuleSchema = z.object({
    // Hundredths of a percent are typed like cents.
    basisPoints: z
        .string()
        .transform(text => parseTypedAmount(text.replace("%", "")).cents)
        .pipe(
            z
                .number(PERCENTAGE_MESSAGE)
                .lt(BASIS_POINTS_PER_UNIT, PERCENTAGE_MESSAGE),
        ),
    fixedAmount: zeroDefaultAmountSchema,
});

function buildValues({ basisPoints, fixedAmount }) {
    return {
        basisPoints: formatPercentage(basisPoints),
        fixedAmount: formatAmountInput(fixedAmount),
    };
}

const FeeRuleFormScreen = ({ route }) => {
    const { rule } = route.params;
    const formatAmount = useFormatAmount();
    const form = useZodForm(feeRuleSchema, buildValues(rule));
    const saveRule = useLocalWrite(saveFeeRule);
    const defaultRule = findFeeRule(DEFAULT_FEE_RULES, rule.platform);

    return (
        <FormScreen
            title={`${rule.platform} fees`}
            form={form}
            submitLabel="Save estimate"
            onSubmit={values =>
                saveRule({ platform: rule.platform, ...values })
            }
        >
            <FieldRow>
                <TextField
                    name="basisPoints"
                    label="Percent of price"
                    inputMode="decimal"
                    trailing={<Icon icon={Percent} />}
                    nextName="fixedAmount"
                />
                <AmountField
                    name="fixedAmount"
                    label="Plus, per sale"
                    placeholder="0.00"
                />
            </FieldRow>
            <Banner
                icon={Percent}
                title={`Usually ${formatFeeRule(defaultRule, formatAmount)}`}
                message="Used for new sales and break-even prices."
                action={{
                    label: "Reset",
                    onPress: () =>
                        form.reset(buildValues(defaultRule), {
                            keepDefaultValues: true,
                        }),
                }}
            />
        </FormScreen>
    );
};

export default FeeRuleFormScreen;

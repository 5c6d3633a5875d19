import { useTeam } from "../../Config/team";
import { AMOUNT_MASK } from "../../Domain/masking";
import { formatMoney } from "../../Domain/money";
import AppText from "../AppText";
import TextField from "./TextField";

/** Pair it with amountSchema or optionalAmountSchema. `currency` defaults to the team's. */
const AmountField = ({ currency, ...fieldProps }) => {
    const team = useTeam();
    const symbol = formatMoney(0, currency ?? team.currency).replace(
        /[\d.\s]/g,
        "",
    );
    return (
        <TextField
            inputMode="decimal"
            mask={AMOUNT_MASK}
            leading={
                <AppText variant="input" color="textSecondary">
                    {symbol}
                </AppText>
            }
            {...fieldProps}
        />
    );
};

export default AmountField;

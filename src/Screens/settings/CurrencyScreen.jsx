import { useTeam } from "../../Config/team";
import { CURRENCY_NAMES } from "../../Domain/currencies";
import TeamOptionPicker from "./TeamOptionPicker";

const OPTIONS = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
    id: code,
    code,
    title: name,
}));

const CurrencyScreen = () => {
    const { currency } = useTeam();
    const describeChange = ({ id }) =>
        `Nothing is converted. Sales, expenses and the costs you typed keep their numbers and show in ${id}.\n\n` +
        `Orders stay in the currency you paid. Those in ${currency} leave your totals, and their items show “Needs cost” until you enter one or switch back.`;
    return (
        <TeamOptionPicker
            title="Currency"
            fieldName="currency"
            options={OPTIONS}
            searchPlaceholder="Name or code"
            note="Your costs, sales and profit use one currency. Changing it converts nothing."
            describeChange={describeChange}
        />
    );
};

export default CurrencyScreen;

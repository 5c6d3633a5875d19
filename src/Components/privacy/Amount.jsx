import { useFormatAmount } from "./useMasking";

/** Renders bare text, so it belongs inside AppText. `currency` defaults to the team's. */
const Amount = ({ cents, currency, isSigned }) =>
    useFormatAmount()(cents, { currency, isSigned });

export default Amount;

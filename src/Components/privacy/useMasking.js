import { useTeam } from "../../Config/team";
import { AMOUNT_MASK } from "../../Domain/masking";
import { formatMoney } from "../../Domain/money";
import { usePreferencesStore } from "../../stores/preferencesStore";

export function useIsMasked() {
    return usePreferencesStore(state => state.isMasked);
}

/** Returns Amount's formatter, for props that take only a string. */
export function useFormatAmount() {
    const isMasked = useIsMasked();
    const team = useTeam();
    return (cents, { currency, isSigned } = {}) =>
        isMasked
            ? AMOUNT_MASK
            : formatMoney(cents, currency ?? team.currency, { isSigned });
}

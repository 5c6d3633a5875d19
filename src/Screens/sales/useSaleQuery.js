import { useLocalQuery } from "../../Database/hooks";
import { getSale } from "../../Database/sales";

export function useSaleQuery(saleId) {
    return useLocalQuery(["saleDetail", saleId], database =>
        getSale(database, saleId),
    );
}

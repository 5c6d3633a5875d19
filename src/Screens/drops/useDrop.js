import { getDrop } from "../../Database/drops";
import { useLocalQuery } from "../../Database/hooks";

export function useDrop(dropId) {
    return useLocalQuery(["drop", dropId], database =>
        getDrop(database, dropId),
    );
}

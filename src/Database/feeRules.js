import { DEFAULT_FEE_RULES, findFeeRule } from "../Domain/fees";
import { createRow, updateRow } from "../Sync/edits";
import { feeRulesTable } from "./tables/sales";

/** Returns each platform's rule: the team's own, or the default, which has no `id`. */
export async function listFeeRules(database) {
    const teamRules = await database.execute("SELECT * FROM feeRules");
    return DEFAULT_FEE_RULES.map(
        rule => findFeeRule(teamRules, rule.platform) ?? rule,
    );
}

export async function saveFeeRule(transaction, fields) {
    const { id } = findFeeRule(
        await listFeeRules(transaction),
        fields.platform,
    );
    return id
        ? updateRow(transaction, feeRulesTable, id, fields)
        : createRow(transaction, feeRulesTable, fields);
}

import {
    managerLabelMatchKind,
    packerLabelMatchKind,
} from "../packer/LabelMatch";
import { soldItemMatchKind } from "../packer/SoldItemMatch";
import { packageMatchKind } from "./PackageMatch";
import { productMatchKind } from "./ProductMatch";

/**
 * @typedef {object} MatchKind Something that a code can identify.
 * @property {string[]} roles
 * @property {Function} findRecord `(database, code)` resolves to the record or null.
 * @property {Function} [openRecord] `(record)` opens its screen. Never called for a packer.
 * @property {Function} Card Renders a MatchCard from `record`, `onScanNext` and, except for a packer, `onOpen`.
 */

/** @type {MatchKind[]} The first kind that finds a record wins. */
const MATCH_KINDS = [
    managerLabelMatchKind,
    packerLabelMatchKind,
    packageMatchKind,
    productMatchKind,
    soldItemMatchKind,
];

/** Returns { kind, record } for one of the normalized `codes`, or null. */
export async function findMatch(database, { codes, role }) {
    for (const kind of MATCH_KINDS.filter(({ roles }) =>
        roles.includes(role),
    )) {
        for (const code of codes) {
            const record = await kind.findRecord(database, code);
            if (record) {
                return { kind, record };
            }
        }
    }
    return null;
}

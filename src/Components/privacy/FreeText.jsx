import { maskFreeText } from "../../Domain/masking";
import { useIsMasked } from "./useMasking";

/** A subject, note or server message that may contain private values. It belongs inside AppText. */
const FreeText = ({ text }) => (useIsMasked() ? maskFreeText(text) : text);

export default FreeText;

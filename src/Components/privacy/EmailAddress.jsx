import { EMAIL_MASK } from "../../Domain/masking";
import { useIsMasked } from "./useMasking";

/** Renders bare text, so it belongs inside AppText. */
const EmailAddress = ({ address }) => (useIsMasked() ? EMAIL_MASK : address);

export default EmailAddress;

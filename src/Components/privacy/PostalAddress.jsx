import { ADDRESS_MASK } from "../../Domain/masking";
import { useIsMasked } from "./useMasking";

/** Renders bare text, so it belongs inside AppText. */
const PostalAddress = ({ address }) => (useIsMasked() ? ADDRESS_MASK : address);

export default PostalAddress;

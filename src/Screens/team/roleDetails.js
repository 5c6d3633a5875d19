import PackageCheck from "lucide-react-native/icons/package-check";
import UserCog from "lucide-react-native/icons/user-cog";

export const ROLE_NAMES = {
    owner: "Owner",
    helper: "Helper",
    packer: "Packer",
};

export const ASSIGNABLE_ROLES = {
    helper: {
        icon: UserCog,
        tone: "pending",
        description: "Orders, inventory, sales and profit",
        invitationMessage:
            "You’ll work on the team’s orders, inventory and sales.",
    },
    packer: {
        icon: PackageCheck,
        tone: "success",
        description: "Scanning and shipping, no amounts",
        invitationMessage: "You’ll scan, pack and ship the team’s sales.",
    },
};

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
        description: "Orders, packages, inventory, sales and profit",
    },
    packer: {
        icon: PackageCheck,
        tone: "success",
        description: "The scanner and to-ship list, with no amounts",
    },
};

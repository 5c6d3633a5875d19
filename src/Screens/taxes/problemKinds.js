import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mail from "lucide-react-native/icons/mail";
import MailSearch from "lucide-react-native/icons/mail-search";
import MailWarning from "lucide-react-native/icons/mail-warning";
import Package from "lucide-react-native/icons/package";
import Tag from "lucide-react-native/icons/tag";

// By the `kind` of a tax problem. `titles` are the singular and the plural that follow its count.
export const PROBLEM_KINDS = {
    uncostedLots: {
        icon: Package,
        titles: ["purchase needs a cost", "purchases need a cost"],
        effect: "Missing from purchases and inventory",
        route: "Inventory",
        params: { filter: "needsCost" },
    },
    uncostedSales: {
        icon: Tag,
        titles: ["sale needs a cost", "sales need a cost"],
        effect: "Left out of net profit",
        route: "Sales",
        params: { filter: "needsCost" },
    },
    misdatedLots: {
        icon: CalendarClock,
        titles: [
            "purchase is dated after its sale",
            "purchases are dated after their sales",
        ],
        effect: "Counted in the wrong year",
        route: "LotForm",
    },
    ordersToReview: {
        icon: ListChecks,
        titles: ["order to review", "orders to review"],
        effect: "Items or amounts may be off",
        route: "Review",
    },
    emailsToReview: {
        icon: Mail,
        titles: ["email to review", "emails to review"],
        effect: "May hold orders or refunds",
        route: "Review",
    },
    stoppedInboxes: {
        icon: MailWarning,
        titles: ["inbox isn’t scanning", "inboxes aren’t scanning"],
        effect: "Some orders may be missing",
        route: "Inboxes",
        isOwnerOnly: true,
    },
    unscannedMail: {
        icon: MailSearch,
        titles: [
            "inbox has older mail to scan",
            "inboxes have older mail to scan",
        ],
        effect: "Not read back to January 1 yet",
        route: "OlderMail",
        isOwnerOnly: true,
    },
    rejectedEdits: {
        icon: CloudAlert,
        titles: ["edit couldn’t be saved", "edits couldn’t be saved"],
        effect: "Not in these figures",
        route: "RejectedEdits",
    },
};

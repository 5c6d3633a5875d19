import Cpu from "lucide-react-native/icons/cpu";
import Gamepad from "lucide-react-native/icons/gamepad-2";
import Headphones from "lucide-react-native/icons/headphones";
import Package from "lucide-react-native/icons/package";
import PlayingCards from "lucide-react-native/icons/playing-cards";
import Shirt from "lucide-react-native/icons/shirt";
import Smartphone from "lucide-react-native/icons/smartphone";
import SportShoe from "lucide-react-native/icons/sport-shoe";
import ToyBrick from "lucide-react-native/icons/toy-brick";
import IconTile from "./IconTile";

const CATEGORIES = [
    {
        icon: Cpu,
        tone: "success",
        pattern: /\b(rtx|geforce|radeon|ryzen|gpu|cpu|ssd|graphics)\b/i,
    },
    {
        icon: PlayingCards,
        tone: "pending",
        pattern: /\b(etb|upc|tcg|booster|trainer box|cards?|topps|panini)\b/i,
    },
    {
        icon: Shirt,
        tone: "danger",
        pattern: /\b(hoodie|tee|shirt|jacket|jersey|sweater|pants|dress)\b/i,
    },
    {
        icon: SportShoe,
        tone: "warning",
        pattern:
            /\b(jordan|kobe|dunk|yeezy|air max|sneakers?|shoes?|boots?)\b/i,
    },
    {
        icon: Gamepad,
        tone: "info",
        pattern:
            /\b(switch|playstation|ps5|xbox|steam deck|console|controller)\b/i,
    },
    {
        icon: Smartphone,
        tone: "info",
        pattern: /\b(iphone|ipad|galaxy|pixel|phone|tablet)\b/i,
    },
    {
        icon: Headphones,
        tone: "pending",
        pattern: /\b(airpods|headphones|earbuds|headset)\b/i,
    },
    {
        icon: ToyBrick,
        tone: "danger",
        pattern: /\b(lego|funko|labubu|plush|figure|toy)\b/i,
    },
];

const DEFAULT_CATEGORY = { icon: Package, tone: "neutral" };

const ItemIcon = ({ title, size }) => {
    const { icon, tone } =
        CATEGORIES.find(({ pattern }) => pattern.test(title)) ??
        DEFAULT_CATEGORY;
    return <IconTile icon={icon} tone={tone} size={size} />;
};

export default ItemIcon;

import Monogram from "../../Components/Monogram";

const MONOGRAMS = {
    gmail: { name: "G", color: "red" },
    outlook: { name: "O", color: "blue" },
    yahoo: { name: "Y", color: "purple" },
    imap: { name: "@", color: "slate" },
};

const ProviderTile = ({ provider }) => <Monogram {...MONOGRAMS[provider]} />;

export default ProviderTile;

import { createThemedStyles } from "../Config/theme";
import Card from "./Card";
import ListRow from "./ListRow";
import SelectionMark from "./SelectionMark";

/** One choice of a radio group. It takes ListRow's props. */
const OptionCard = ({ isSelected, ...rowProps }) => {
    const styles = useStyles();
    return (
        <Card style={[styles.card, isSelected && styles.selectedCard]}>
            <ListRow
                role="radio"
                aria-checked={isSelected}
                isMultiline
                trailing={<SelectionMark isSelected={isSelected} />}
                {...rowProps}
            />
        </Card>
    );
};

export default OptionCard;

const useStyles = createThemedStyles(({ colors }) => ({
    card: { padding: 1, borderWidth: 1, borderColor: colors.divider },
    selectedCard: { padding: 0, borderWidth: 2, borderColor: colors.primary },
}));

import { Children, Fragment } from "react";
import Card from "./Card";
import Divider from "./Divider";

/** A card of a few rows with dividers between them. Use CardList where rows are unbounded. */
const RowGroup = ({ children }) => (
    <Card>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider isInset />}
                {row}
            </Fragment>
        ))}
    </Card>
);

export default RowGroup;

import Crate from "./Crate";

/** Three crates for use inside an SVG. `x` and `y` are the center of the top one. */
const CrateStack = ({ x, y }) => (
    <>
        <Crate x={x} y={y} palette="amber" />
        <Crate x={x - 40} y={y + 64} palette="white" />
        <Crate x={x + 40} y={y + 64} palette="white" />
    </>
);

export default CrateStack;

import ChipRow from "./ChipRow";

/** A ChipRow of `filters` ({ value, label, isHiddenWhenEmpty? }) with their `counts` by value. */
const FilterChips = ({ filters, counts, value, onChange }) => {
    const options = filters
        .map(filter => ({ ...filter, count: counts?.[filter.value] }))
        .filter(
            option =>
                !option.isHiddenWhenEmpty ||
                option.count > 0 ||
                option.value === value,
        );
    return <ChipRow options={options} value={value} onChange={onChange} />;
};

export default FilterChips;

import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import Card from "../Card";
import Divider from "../Divider";
import SectionHeader from "../SectionHeader";
import FloatingActionButton from "./FloatingActionButton";
import { useRefreshControl } from "./useRefreshControl";

// The default would keep a row that is added at the top out of view.
const CONTENT_POSITION_OPTIONS = { disabled: true };

/** Interleaves `rows` with a header entry wherever their section's title changes. */
function buildEntries(rows, getSection) {
    const sections = rows.map(row => getSection?.(row));
    return rows.flatMap((row, index) => {
        const section = sections[index];
        const isFirst =
            index === 0 || sections[index - 1]?.title !== section?.title;
        const isLast =
            index === rows.length - 1 ||
            sections[index + 1]?.title !== section?.title;
        const entry = { key: row.id, row, isFirst, isLast };
        return section && isFirst
            ? [{ key: `section.${row.id}`, section }, entry]
            : [entry];
    });
}

/** Returns a scroll handler, and whether the list is moving down toward more rows. */
function useScrollDirection() {
    const lastOffsetRef = useRef(0);
    const [isScrollingDown, setIsScrollingDown] = useState(false);
    const handleScroll = ({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) => {
        const maxOffset = contentSize.height - layoutMeasurement.height;
        setIsScrollingDown(
            contentOffset.y > Math.max(lastOffsetRef.current, 0) &&
                contentOffset.y < maxOffset - 1,
        );
        lastOffsetRef.current = contentOffset.y;
    };
    return { isScrollingDown, handleScroll };
}

/**
 * A recycled list of the rows in `query.data`, which need an `id`. It loads a paged query's next
 * page near the end. Rows share a card per section, or each get one with `hasSeparateCards`.
 * `getSection(row)` returns SectionHeader props. `floatingAction` is { label, onPress }.
 * A change of `filterKey` scrolls back to the top.
 */
const CardList = ({
    query,
    renderRow,
    getSection,
    hasSeparateCards = false,
    header,
    footer,
    emptyState,
    floatingAction,
    filterKey,
}) => {
    const styles = useStyles();
    const refreshControl = useRefreshControl();
    const { isScrollingDown, handleScroll } = useScrollDirection();
    const listRef = useRef(null);
    useScrollToTop(listRef);

    useEffect(() => {
        listRef.current.scrollToTop({ animated: false });
    }, [filterKey]);

    const renderEntry = ({ item: { section, row, isFirst, isLast } }) => {
        if (section) {
            return <SectionHeader {...section} />;
        }
        if (hasSeparateCards) {
            return (
                <Card style={!isLast && styles.cardGap}>{renderRow(row)}</Card>
            );
        }
        return (
            <View
                style={[
                    styles.row,
                    isFirst && styles.firstRow,
                    isLast && styles.lastRow,
                ]}
            >
                {!isFirst && <Divider isInset />}
                {renderRow(row)}
            </View>
        );
    };

    const loadNextPage = () =>
        query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

    return (
        <>
            <FlashList
                ref={listRef}
                data={buildEntries(query.data, getSection)}
                renderItem={renderEntry}
                keyExtractor={entry => entry.key}
                getItemType={entry => (entry.section ? "section" : "row")}
                ListHeaderComponent={header}
                ListEmptyComponent={emptyState}
                ListFooterComponent={footer}
                ListFooterComponentStyle={styles.footer}
                onEndReached={loadNextPage}
                onEndReachedThreshold={1}
                onScroll={floatingAction ? handleScroll : undefined}
                refreshControl={refreshControl}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
                contentContainerStyle={[
                    styles.content,
                    getSection && !header && styles.sectionedContent,
                    floatingAction && styles.contentAboveButton,
                ]}
            />
            {floatingAction && (
                <FloatingActionButton
                    isHidden={isScrollingDown}
                    {...floatingAction}
                />
            )}
        </>
    );
};

export default CardList;

const useStyles = createThemedStyles(({ colors }) => ({
    content: { padding: spacing.lg },
    sectionedContent: { paddingTop: spacing.xs },
    contentAboveButton: { paddingBottom: 88 },
    cardGap: { marginBottom: spacing.md },
    row: { backgroundColor: colors.surface },
    firstRow: {
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
    lastRow: {
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
    footer: { marginTop: spacing.md },
}));

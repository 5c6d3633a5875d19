import { StyleSheet, View } from "react-native";

/** The decorative rounded square, or circle, behind an icon or initials. */
const Tile = ({ size, backgroundColor, isRound = false, children }) => {
    const borderRadius = size * (isRound ? 0.5 : 0.3);
    return (
        <View
            aria-hidden
            style={[
                styles.tile,
                { width: size, height: size, borderRadius, backgroundColor },
            ]}
        >
            {children}
        </View>
    );
};

export default Tile;

const styles = StyleSheet.create({
    tile: { alignItems: "center", justifyContent: "center" },
});

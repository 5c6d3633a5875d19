"""What differs between retailers. See docs/adding-a-retailer.md."""

from dataclasses import dataclass

from flipcrate.parsing.text import split_word_list


@dataclass(frozen=True)
class Retailer:
    name: str
    # Registered domains of the sender addresses; subdomains are implied.
    domains: tuple[str, ...] = ()
    # Finds an order number that no label introduces.
    order_number_pattern: str = ""
    # For mail that prints no subtotal, where arithmetic cannot tell a unit price from a line total.
    prints_unit_prices: bool = False


# The domain endings of a store's national sites.
STOREFRONT_SUFFIXES = ("com", "ca", "com.mx", "co.uk", "de", "es", "fr", "it", "co.jp", "com.au")
AMAZON_DOMAINS = tuple(f"amazon.{suffix}" for suffix in STOREFRONT_SUFFIXES)

RETAILERS = (
    Retailer("Academy Sports + Outdoors", ("academy.com",)),
    Retailer("adidas", ("adidas.com",), r"AD\d{9}"),
    Retailer("AliExpress", ("aliexpress.com",)),
    Retailer("Amazon", AMAZON_DOMAINS, r"\d{3}-\d{7}-\d{7}", prints_unit_prices=True),
    Retailer("Anthropologie", ("anthropologie.com",)),
    Retailer("Apple", ("apple.com",), r"W\d{9,10}"),
    Retailer("ASOS", ("asos.com",)),
    Retailer("B&H", ("bhphotovideo.com", "bhphoto.com")),
    Retailer("Barnes & Noble", ("barnesandnoble.com", "bn.com")),
    Retailer("Best Buy", ("bestbuy.com", "bestbuy.ca"), r"BBY\d\d-\d{12}"),
    Retailer("BJ's", ("bjs.com",)),
    Retailer("Bloomingdale's", ("bloomingdales.com",)),
    Retailer("BoxLunch", ("boxlunch.com",)),
    Retailer("Champs Sports", ("champssports.com",), r"P\d{19}"),
    Retailer("Costco", ("costco.com", "costco.ca")),
    Retailer("DICK'S Sporting Goods", ("dickssportinggoods.com", "dcsg.com")),
    Retailer("Disney Store", ("disneystore.com", "shopdisney.com")),
    Retailer("DTLR", ("dtlr.com",)),
    Retailer("eBay", ("ebay.com", "ebay.ca", "ebay.co.uk"), r"\d\d-\d{5}-\d{5}"),
    Retailer("END.", ("endclothing.com",)),
    Retailer("Etsy", ("etsy.com",)),
    Retailer("Fanatics", ("fanatics.com",)),
    Retailer("Finish Line", ("finishline.com",)),
    Retailer("Foot Locker", ("footlocker.com",), r"P\d{19}"),
    Retailer("Funko", ("funko.com",)),
    Retailer("GameStop", ("gamestop.com",), r"11000000\d{8}"),
    Retailer("GOAT", ("goat.com",)),
    Retailer("Hasbro Pulse", ("hasbropulse.com",)),
    Retailer("Hibbett", ("hibbett.com",)),
    Retailer("Hot Topic", ("hottopic.com",)),
    Retailer("JD Sports", ("jdsports.com", "jdsports.co.uk")),
    Retailer("Kids Foot Locker", ("kidsfootlocker.com",), r"P\d{19}"),
    Retailer("Kohl's", ("kohls.com",)),
    Retailer("LEGO", ("lego.com",)),
    Retailer("Lowe's", ("lowes.com",)),
    Retailer("Macy's", ("macys.com",)),
    Retailer("Mattel", ("mattel.com",)),
    Retailer("Micro Center", ("microcenter.com",)),
    Retailer("New Balance", ("newbalance.com",)),
    Retailer("Newegg", ("newegg.com",)),
    Retailer("Nike", ("nike.com",), r"C\d{11}"),
    Retailer("Nintendo", ("nintendo.com", "nintendo.net")),
    Retailer("Nordstrom", ("nordstrom.com",)),
    Retailer("Nordstrom Rack", ("nordstromrack.com",)),
    Retailer("On", ("on.com", "on-running.com")),
    Retailer("Pokémon Center", ("pokemoncenter.com", "pokemon.com"), r"P\d{10}"),
    Retailer("Sam's Club", ("samsclub.com",)),
    Retailer("Sephora", ("sephora.com",)),
    Retailer("Shoe Palace", ("shoepalace.com",)),
    Retailer("SNIPES", ("snipesusa.com",)),
    Retailer("StockX", ("stockx.com",)),
    Retailer("Target", ("target.com",)),
    Retailer("TCGplayer", ("tcgplayer.com",)),
    Retailer("The Home Depot", ("homedepot.com",)),
    Retailer("Topps", ("topps.com",)),
    Retailer("Ulta Beauty", ("ulta.com",)),
    Retailer("Urban Outfitters", ("urbanoutfitters.com",)),
    Retailer("Walmart", ("walmart.com", "walmart.ca"), r"2\d{6}-\d{8}"),
    Retailer("Woot", ("woot.com",)),
    Retailer("WSS", ("shopwss.com",)),
    Retailer("Zumiez", ("zumiez.com",)),
)

# Services that send mail for many stores, which the display name or the subject then names.
PLATFORM_DOMAINS = split_word_list("""
    17track.net aftership.com bigcartel.com bigcommerce.com ecwid.com global-e.com gomalomo.com
    klaviyomail.com mybigcommerce.com myshopify.com narvar.com parcellab.com parcelpanel.com
    pirateship.com route.com shipstation.com shop.app shopify.com shopifyemail.com
    squarespace.info squareup.com wix.com wixstores.com wonderment.com
""")

# Rides, meals, travel and tickets, and payment services, whose mail repeats a store's order.
NON_STORE_DOMAINS = split_word_list("""
    affirm.com afterpay.com airbnb.com booking.com cash.app chipotle.com deliveroo.co.uk
    dominos.com doordash.com eventbrite.com expedia.com grubhub.com klarna.com lyft.com
    lyftmail.com paypal.co.uk paypal.com sezzle.com ticketmaster.com toasttab.com uber.com
    venmo.com zip.co
""")

PERSONAL_DOMAINS = split_word_list("""
    aol.com gmail.com hotmail.com icloud.com live.com me.com outlook.com proton.me protonmail.com
    yahoo.com
""")

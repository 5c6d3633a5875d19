"""Pure functions from an order's parsed emails to its state. They use no database."""

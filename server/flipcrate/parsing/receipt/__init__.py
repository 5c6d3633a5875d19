"""Reads items and totals: lines, then tokens, blocks, listings and reconciled items."""

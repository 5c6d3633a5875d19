"""Decides what an email announces, and whether it is about a purchase at all."""

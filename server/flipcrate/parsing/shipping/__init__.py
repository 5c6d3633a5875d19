"""Reads tracking numbers, events, estimates and the destination."""

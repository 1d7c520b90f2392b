"""Watches one dock door and reports pallets that cross it. Reaches the server over HTTP only."""

"""Stand-ins for the three tutor providers that need no model server and no download."""

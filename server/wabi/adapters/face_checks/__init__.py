"""Liveness and face matching on the server.

`analyzer` turns images into `measurements` and needs the `face-checks` extra. `rules` turns
measurements into a decision and does not.
"""

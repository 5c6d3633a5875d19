from tests.client import create_client


def test_pulled_rows_are_not_cacheable(owner):
    assert "no-store" in create_client(owner).get("/sync")["Cache-Control"]

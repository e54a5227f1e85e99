"""Conditions that the stored data must always meet. Tests and benchmarks check them after their writes."""

import psycopg

# Each query selects the rows that break its invariant.
INVARIANT_QUERIES = {
    "booked equals the party sizes that hold capacity": """
        SELECT slots.id FROM slots
        LEFT JOIN reservations ON slot_id = slots.id AND status <> 'cancelled'
        GROUP BY slots.id HAVING booked <> coalesce(sum(party_size), 0) OR booked > capacity""",
    "points_balance equals the sum of the point entries": """
        SELECT profiles.id FROM profiles
        LEFT JOIN point_entries ON user_id = profiles.id
        GROUP BY profiles.id HAVING points_balance <> coalesce(sum(delta), 0)""",
    "ticket numbers have no gap": """
        SELECT facility_id FROM queue_tickets GROUP BY facility_id, ticket_date HAVING max(number) <> count(*)""",
}


def list_broken_invariants(database_url: str) -> list[str]:
    with psycopg.connect(database_url) as connection:
        return [name for name, query in INVARIANT_QUERIES.items() if connection.execute(query).fetchone()]

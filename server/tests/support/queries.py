from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_list_queries(client, path, expected_row_count):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(path)
    assert len(response.json()["results"]) == expected_row_count
    return len(queries)

"""Fill patient name prefixes."""

from alembic import op

revision = "3f9a6d58c1e4"
down_revision = "b7e41c09d2a6"


def upgrade() -> None:
    # IGNORE skips a prefix that two tokens share. STRAIGHT_JOIN reads both tables in primary key order.
    op.execute("""
        INSERT IGNORE INTO patient_name_prefixes (patient_id, prefix, name, org_id)
        WITH RECURSIVE lengths (length) AS (SELECT 1 UNION SELECT length + 1 FROM lengths WHERE length < 40)
        SELECT STRAIGHT_JOIN patients.id, LEFT(token, length), patients.name, patients.org_id
        FROM patients FORCE INDEX (PRIMARY)
        JOIN patient_search_tokens ON patient_id = patients.id AND LEFT(token, 1) NOT BETWEEN '0' AND '9'
        JOIN lengths ON length <= CHAR_LENGTH(token)
    """)

CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lowercases, removes accents, and replaces each ASCII punctuation mark.
CREATE FUNCTION normalize_search_text(input text, punctuation_replacement text) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN regexp_replace(lower(unaccent(input)), '[!-/:-@[-`{-~]', punctuation_replacement, 'g');

-- Indexes each word both whole and split at punctuation:
-- 'ana@example.com' gives anaexamplecom, ana, example and com.
CREATE FUNCTION build_search_vector(input text) RETURNS tsvector
LANGUAGE sql STABLE PARALLEL SAFE
RETURN array_to_tsvector(array_remove(
  regexp_split_to_array(
    normalize_search_text(input, '') || ' ' || normalize_search_text(input, ' '),
    '\s+'
  ),
  ''
));

-- Matches when every word of the input starts an indexed word, in any order.
-- Null when the input has no word.
CREATE FUNCTION build_search_query(input text, scope text DEFAULT '') RETURNS tsquery
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (
  scope || nullif(
    array_to_string(
      array_remove(regexp_split_to_array(normalize_search_text(input, ''), '\s+'), ''),
      ':* & ' || scope
    ),
    ''
  ) || ':*'
)::tsquery;

-- A GIN index returns all matches, unordered, so the newest page of a common
-- name would cost more as orders accumulate. Each word is therefore indexed
-- under a scope: its event and its block of consecutive sequence numbers.
-- A search reads the newest block first and stops when its page is full.
CREATE FUNCTION get_search_block(sequence_number bigint) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN sequence_number / 32768;

-- Events can share a scope, so a search also compares event_id.
CREATE FUNCTION build_search_scope(event_id uuid, block bigint) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN left(event_id::text, 4) || block::text || '_';

CREATE FUNCTION build_scoped_vector(event_id uuid, sequence_number bigint, search_vector tsvector)
RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT build_search_scope(event_id, get_search_block(sequence_number)) || word
  FROM unnest(tsvector_to_array(search_vector)) AS word
));

-- No pending list: a search would read it once per block.
CREATE INDEX ON orders USING gin (build_scoped_vector(event_id, sequence_number, search_vector))
  WITH (fastupdate = off);

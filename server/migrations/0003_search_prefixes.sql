-- Every start of every word, for the search index. A facet is only ever asked for whole.
-- The cost keeps the planner from working this out row by row.
CREATE FUNCTION search_prefixes(terms tsvector) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
BEGIN
  RETURN array_to_tsvector(array(
    SELECT left(term, generate_series(CASE WHEN term ^@ '=' THEN length(term) ELSE 1 END, length(term)))
    FROM unnest(tsvector_to_array(terms)) term));
END $$;
--> statement-breakpoint
-- The typed words as they stand, to look up among the prefixes. A word that the whole sample
-- has is left out, unless all are: it has the most entries to read, and rules out almost nothing.
CREATE FUNCTION search_index_query(typed text, sample tsvector[]) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT coalesce(
    string_agg(word, ' & ') FILTER (WHERE NOT (word || ':*')::tsquery @@ ALL(sample)),
    string_agg(word, ' & '))
  FROM (SELECT '''' || unnest(search_terms(typed)) || '''') words(word))::tsquery;

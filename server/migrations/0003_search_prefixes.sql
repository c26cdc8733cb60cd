-- Every start of every word, for the search index. A facet is only ever asked for whole.
-- The cost keeps the planner from working this out row by row.
CREATE FUNCTION search_prefixes(terms tsvector) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
BEGIN
  RETURN array_to_tsvector(array(
    SELECT left(term, generate_series(CASE WHEN term ^@ '=' THEN length(term) ELSE 1 END, length(term)))
    FROM unnest(tsvector_to_array(terms)) term));
END $$;
--> statement-breakpoint
-- Every typed word as it stands, to look up among the prefixes.
CREATE FUNCTION search_exact_query(typed text) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(search_query(typed)::text, ':*', '')::tsquery;

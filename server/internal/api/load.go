package api

// Load is the animals of a case.
type Load struct {
	Species  Species
	Head     int
	WeightKg float64
}

// GetLoad returns the inspected animals, or the reported ones until there is an inspection. The view case_loads has the rule for SQL.
func (c Case) GetLoad() Load {
	if c.Inspection == nil {
		return Load{c.Species, c.ReportedHead, c.EstimatedWeightKg}
	}
	return c.Inspection.GetLoad()
}

// GetLoad returns the inspected animals.
func (i Inspection) GetLoad() Load {
	return Load{i.Species, i.Head, i.WeightKg}
}

// ListGroups returns no groups for an inspection that is not split by size.
func (i Inspection) ListGroups() SizeGroups {
	if i.Groups == nil {
		return SizeGroups{}
	}
	return *i.Groups
}
